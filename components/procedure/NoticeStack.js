import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, scopeColors, spacing } from '../../constants/theme';
import { useTone } from '../ui/ColorScheme';
import NoticeRow from './NoticeRow';
import useNotices from './useNotices';

const FORMATS = [
  { minViewSize: 500, iconSize: 22, alert: 'figure', title: 'heading', detail: 'body', padding: 8 },
  {
    minViewSize: 340,
    iconSize: 16,
    alert: 'label',
    title: 'captionBold',
    detail: 'micro',
    padding: 4,
  },
  {
    minViewSize: 0,
    iconSize: 13,
    alert: 'captionBold',
    title: 'microBold',
    detail: 'micro',
    padding: 2,
  },
];
/** On a smaller view only the newest notice shows its detail, to keep the lumen visible. */
const MIN_VIEW_SIZE_FOR_TWO_DETAILS = 340;

/** One caption along the bottom of the view. `onLayout` reports its size, which is 0 when empty. */
function NoticeStack({ viewSize, onLayout }) {
  const notices = useNotices();
  const danger = useTone('danger');
  const format = FORMATS.find(({ minViewSize }) => viewSize >= minViewSize);
  const { padding } = format;
  const captionStyle = {
    gap: padding,
    paddingVertical: padding,
    paddingHorizontal: padding + spacing.xs,
    borderColor: notices[0]?.isAlert ? danger.text : scopeColors.border,
  };

  return (
    <View style={styles.anchor}>
      <View onLayout={onLayout} style={notices.length > 0 && [styles.caption, captionStyle]}>
        {notices.map((notice) => (
          <NoticeRow
            key={notice.id}
            notice={notice}
            format={format}
            isDetailShown={notice === notices.at(-1) || viewSize >= MIN_VIEW_SIZE_FOR_TWO_DETAILS}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(NoticeStack);

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    borderRadius: radii.sm,
    borderWidth: 1,
    backgroundColor: scopeColors.surfaceMuted,
  },
});
