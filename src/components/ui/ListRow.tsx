import { View, type Role } from 'react-native';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

type Props = RowContentProps & {
  onPress?: () => void;
  chevron?: boolean;
  disabled?: boolean;
  role?: Extract<Role, 'button' | 'link'>;
  'aria-label'?: string;
};

export function ListRow({
  onPress,
  chevron = Boolean(onPress),
  disabled,
  role = 'button',
  'aria-label': accessibleName,
  ...contentProps
}: Props) {
  const content = (
    <>
      <RowContent {...contentProps} hasChevron={chevron} />
      {chevron && (
        <Icon
          name={role === 'link' ? 'open-outline' : 'chevron-forward'}
          size={18}
          color="textSecondary"
        />
      )}
    </>
  );

  if (!onPress) {
    // One screen reader stop, unless that would hide a control in `trailing`.
    return (
      <View accessible={!contentProps.trailing} style={rowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      {content}
    </Touchable>
  );
}
