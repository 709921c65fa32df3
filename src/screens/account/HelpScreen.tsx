import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Icon,
  ListGroup,
  Screen,
  SectionTitle,
  Touchable,
} from '../../components/ui';
import { spacing } from '../../theme';
import { HELP_TOPICS, type HelpEntry } from './helpTopics';

export function HelpScreen() {
  return (
    <Screen title="Help">
      {HELP_TOPICS.map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionTitle title={title} />
          <ListGroup>
            {entries.map(entry => (
              <HelpRow key={entry.question} {...entry} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

function HelpRow({ question, answer }: HelpEntry) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <AppText
          variant="bodyStrong"
          color={isExpanded ? 'primary' : 'text'}
          style={styles.question}
        >
          {question}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </Touchable>
      {isExpanded && (
        <AppText color="textSecondary" style={styles.answer}>
          {answer}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  question: { flex: 1 },
  answer: { marginTop: -spacing.xs, paddingBottom: spacing.lg },
});
