import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Chip,
  ChipGroup,
  MonthCalendar,
  SheetHeader,
  Text,
} from '../../components';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  countRangeDays,
  createRange,
  DIGEST_PRESETS,
  getPresetRange,
  isValidDigestRange,
  MAX_DIGEST_DAY_COUNT,
  type DateRange,
  type DigestPreset,
} from '../../domain/digestRange';
import { useToday } from '../../hooks/useToday';
import { useHasNote } from '../calendar/useHasNote';
import { formatRange } from './formatDigest';
import { useHasDigestContent } from './useHasDigestContent';

type Props = {
  /** Digests left this month; null without a limit. */
  remainingCount: number | null;
  onGenerate: (range: DateRange) => void;
};

/** Picks a preset, or any range with two taps on the calendar. */
export function NewDigestForm({ remainingCount, onGenerate }: Props) {
  const { t } = useTranslation('digests');
  const today = useToday();
  const hasNote = useHasNote();
  const hasContent = useHasDigestContent();
  const initialPreset = hasContent(getPresetRange('lastWeek', today))
    ? 'lastWeek'
    : 'thisWeek';
  const [preset, setPreset] = useState<DigestPreset | null>(initialPreset);
  const [range, setRange] = useState(() =>
    getPresetRange(initialPreset, today),
  );
  const [isPickingEnd, setIsPickingEnd] = useState(false);
  const isValid = isValidDigestRange(range);
  // An empty digest would still count towards the plan's limit.
  const isEmpty = !hasContent(range);
  const dayCount = countRangeDays(range);

  const selectPreset = (selectedPreset: DigestPreset) => {
    setPreset(selectedPreset);
    setRange(getPresetRange(selectedPreset, today));
    setIsPickingEnd(false);
  };
  const selectDate = (date: CalendarDate) => {
    setPreset(null);
    setRange(createRange(isPickingEnd ? range.from : date, date));
    setIsPickingEnd(!isPickingEnd);
  };

  return (
    <>
      <SheetHeader
        title={t('newDigest')}
        doneLabel={t('generate')}
        isDoneDisabled={!isValid || isEmpty}
        onDone={() => onGenerate(range)}
      />
      <ChipGroup>
        {DIGEST_PRESETS.map(option => (
          <Chip
            key={option}
            label={t(`presets.${option}`)}
            isSelected={option === preset}
            onPress={() => selectPreset(option)}
          />
        ))}
      </ChipGroup>
      <MonthCalendar
        selectedDate={range.from}
        rangeEnd={range.to}
        maxDate={today}
        hasActivity={hasNote}
        onSelect={selectDate}
      />
      {isValid ? (
        <View>
          <Text variant="calloutStrong" align="center" aria-live="polite">
            {formatRange(range)} ·{' '}
            {isPickingEnd ? t('pickEnd') : t('dayCount', { count: dayCount })}
          </Text>
          <Text
            variant="metadata"
            color={isEmpty ? 'warning' : 'muted'}
            align="center"
          >
            {isEmpty && t('emptyRange')}
            {!isEmpty &&
              !!remainingCount &&
              t('remaining', { count: remainingCount })}
          </Text>
        </View>
      ) : (
        <Banner
          tone="danger"
          message={t('rangeTooLong', {
            maximum: MAX_DIGEST_DAY_COUNT,
            count: dayCount,
          })}
        />
      )}
    </>
  );
}
