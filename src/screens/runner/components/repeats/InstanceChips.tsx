import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Chip, Row} from '../../../../components/ui';
import {getLabel, joinLabels} from '../../../../forms/labels';
import {formatInstanceNumber, getInstanceName} from '../../../../forms/summary';
import {useLanguage} from '../../../../i18n';
import {sizes, spacing} from '../../../../theme';
import type {Language} from '../../../../types';
import type {SectionStatus, StepStatus} from '../../progress';

/** Chips on each side of the open instance. The list reaches the others. */
const NEIGHBOR_COUNT = 4;
const MAX_NAME_LENGTH = 18;

interface Props {
  stepStatus: StepStatus;
  instanceId: string;
  /** Null opens the list of instances. */
  onOpen: (instanceId: string | null) => void;
}

export function InstanceChips({
  stepStatus: {step, sections},
  instanceId,
  onOpen,
}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const scrollViewRef = useRef<ScrollView>(null);
  const openIndex = sections.findIndex(
    item => item.instance?.id === instanceId,
  );
  const nearbySections = sections.slice(
    Math.max(openIndex - NEIGHBOR_COUNT, 0),
    openIndex + NEIGHBOR_COUNT + 1,
  );

  function scrollToChip({nativeEvent}: LayoutChangeEvent): void {
    const x = Math.max(nativeEvent.layout.x - sizes.touch, 0);
    scrollViewRef.current?.scrollTo({x, animated: false});
  }

  return (
    <Row style={styles.row}>
      <Chip
        icon="list"
        label={t('runner.repeat.all', {count: sections.length})}
        onPress={() => onOpen(null)}
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        aria-label={getLabel(step, language)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}>
        {nearbySections.map(section => {
          const id = section.instance?.id ?? null;
          const isOpen = id === instanceId;
          return (
            <View key={id} onLayout={isOpen ? scrollToChip : undefined}>
              <Chip
                role="tab"
                label={truncateLabel(
                  getChipTitle(section, nearbySections, language),
                )}
                icon={
                  !isOpen && section.blockingAnswers.length === 0
                    ? 'check'
                    : undefined
                }
                isSelected={isOpen}
                onPress={() => onOpen(id)}
              />
            </View>
          );
        })}
      </ScrollView>
    </Row>
  );
}

/** A name that a neighbor shares, such as a carried-over room, follows the instance's number. */
function getChipTitle(
  section: SectionStatus,
  neighbors: SectionStatus[],
  language: Language,
): string {
  const name = getInstanceName(section, language);
  if (name === null) {
    return formatInstanceNumber(section, language);
  }
  const isShared = neighbors.some(
    other => other !== section && getInstanceName(other, language) === name,
  );
  return isShared ? joinLabels(String(section.instance?.number), name) : name;
}

function truncateLabel(label: string): string {
  const characters = Array.from(label);
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…`
    : label;
}

const styles = StyleSheet.create({
  row: {paddingLeft: spacing.lg, paddingBottom: spacing.xs},
  chips: {gap: spacing.sm, paddingRight: spacing.lg},
});
