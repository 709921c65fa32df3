import type { ComponentProps, ReactElement } from 'react';
import { FlatList } from 'react-native';
import { CourseRow } from '../../components/CourseRow';
import { screenContentStyle } from '../../components/ui';

type Props = {
  rows: ComponentProps<typeof CourseRow>[];
  header?: ReactElement;
  emptyState: ReactElement;
};

export function CourseList({ rows, header, emptyState }: Props) {
  return (
    <FlatList
      data={rows}
      keyExtractor={row => row.course.id}
      renderItem={({ item }) => <CourseRow {...item} />}
      ListHeaderComponent={rows.length > 0 ? header : undefined}
      ListEmptyComponent={emptyState}
      contentContainerStyle={screenContentStyle}
    />
  );
}
