import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useNowMs} from '../../stores/clock';
import {createStyles} from '../../theme';
import {AppText} from '../AppText';

import {formatNoticeAge} from './noticeTexts';

const NO_BREAK_SPACE = '\u00A0';

interface Props {
  /** The first is shown in bold. */
  labels: string[];
  sentAt: string;
  isUnread: boolean;
}

/** A line breaks after the separator, and never inside "3.0 km". */
function formatDetail(detail: string): string {
  return `${NO_BREAK_SPACE}· ${detail.replace(/ /g, NO_BREAK_SPACE)}`;
}

export function NoticeHeader({
  labels: [subject, ...details],
  sentAt,
  isUnread,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const nowMs = useNowMs();

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted" style={styles.source}>
        <AppText variant="label" color="textMuted">
          {subject}
        </AppText>
        {details.map(formatDetail).join('')}
      </AppText>
      <View style={styles.time}>
        <AppText variant="caption" color="textMuted">
          {formatNoticeAge(sentAt, nowMs)}
        </AppText>
        {isUnread && (
          <View
            role="img"
            aria-label={t('notices.unread')}
            style={styles.dot}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  source: {flex: 1},
  time: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
