import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/colors';
import { useRefresh } from '@/hooks/remote/useRefresh';

const PULL_PX = 90;

/** The web's own `RefreshControl` does nothing. The scroll view hands this one its style and itself. */
export const PullToRefresh = ({ style, children }) => {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  const start = useRef(null);
  const [pulled, setPulled] = useState(0);

  function onTouchStart({ currentTarget, target, touches: [{ pageX, pageY }] }) {
    // React also brings touches from the screen's sheets, which lie elsewhere in the page.
    const isAtTop = currentTarget.contains(target) && currentTarget.firstChild.scrollTop <= 0;
    start.current = isAtTop ? { pageX, pageY } : null;
  }

  function onTouchMove({ touches: [{ pageX, pageY }] }) {
    if (!start.current) return;
    const [across, down] = [Math.abs(pageX - start.current.pageX), pageY - start.current.pageY];
    setPulled(down > across ? Math.min(down / PULL_PX, 1) : 0);
  }

  function onTouchEnd() {
    if (pulled === 1 && !refreshing) onRefresh();
    setPulled(0);
  }

  const shown = refreshing ? 1 : pulled;
  return (
    <View
      style={[{ flexGrow: 1, flexShrink: 1 }, style]}
      {...{ onTouchStart, onTouchMove, onTouchEnd }}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {shown > 0 && (
        <View
          className="pointer-events-none absolute inset-x-0 items-center"
          style={{ top: shown * 16, opacity: shown }}
        >
          <View className="rounded-full border border-line bg-surface p-2">
            <ActivityIndicator aria-label={t('common.refreshing')} color={COLORS.brand} />
          </View>
        </View>
      )}
    </View>
  );
};
