import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { useEntryEditor } from '@/features/entry';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useAppDispatch } from '@/hooks/useStore';
import { useTranslation } from '@/i18n/useTranslation';
import { moveHistoryRecord } from '@/store/library/watchHistory';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';
import { getPreviousDate, getUtcDate } from '@mitacho/core/library/completionDate';
import type { HistoryRecord } from '@mitacho/core/library/watchHistory';

import { RecordSummary } from './RecordSummary';
import { describeEpisodes } from '../utils/describeEpisodes';

interface RecordRowProps {
  record: HistoryRecord;
  isToday: boolean;
  onEditDate: (record: HistoryRecord) => void;
}

export const RecordRow = memo(function RecordRow({ record, isToday, onEditDate }: RecordRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openDetail = useOpenDetail();
  const { animeId, date } = record;
  const { title } = useEntryEditor({ animeId });
  const description = `${title}, ${describeEpisodes(t, record) ?? t('history.finished')}`;
  return (
    <View testID={`history-record-${date}-${animeId}`} style={[cardStyles.surface, styles.row]}>
      <Touchable
        style={styles.main}
        onPress={() => openDetail(animeId)}
        onLongPress={() => onEditDate(record)}
      >
        <RecordSummary record={record} />
      </Touchable>
      {isToday && (
        <Touchable
          aria-label={t('history.moveToYesterday', { record: description })}
          style={styles.shortcut}
          onPress={() => dispatch(moveHistoryRecord(record, getPreviousDate(getUtcDate(date))))}
        >
          <Icon name="arrow-undo-outline" size={18} color="accentText" />
          <AppText variant="badge" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {t('history.moveToYesterdayShort')}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="calendar-outline"
        iconSize={20}
        color="secondaryText"
        label={t('history.changeDate', { record: description })}
        onPress={() => onEditDate(record)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingRight: spacing.xs },
  main: { flex: 1, padding: spacing.sm },
  shortcut: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
