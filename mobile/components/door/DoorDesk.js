import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDesk } from '@/hooks/door/useDoor';
import { CameraPanel } from './CameraPanel';
import { CodePanel } from './CodePanel';
import { NamePanel } from './NamePanel';
import { ResultCard } from './ResultCard';
import { WayTabs } from './WayTabs';

// Browsers drop the wake lock when the page is hidden, so it is taken anew at each return.
const StayAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

/** The three ways to find a guest, and the result card over them. Nothing is left up once it is not `isActive`. */
export const DoorDesk = ({ dayId, day, isActive }) => {
  const [way, setWay] = useState('camera');
  const { desk, card } = useDesk(dayId, day);
  useEffect(() => void (isActive || desk.reset()), [desk, isActive]);

  function choose(next) {
    (next === way ? desk.close : desk.reset)();
    setWay(next);
  }

  return (
    <>
      {isActive && <StayAwake />}
      <View className="flex-1">
        <CameraPanel
          isShown={way === 'camera'}
          isOn={isActive && way === 'camera'}
          isDimmed={Boolean(card)}
          onScan={desk.scan}
          onSearch={() => choose('name')}
        />
        {way === 'code' && <CodePanel onCode={desk.enterCode} onStart={desk.close} />}
        {way === 'name' && <NamePanel day={day} onPick={desk.pick} onStart={desk.close} />}
        <View aria-live="assertive" pointerEvents="box-none" className="absolute inset-2 justify-end">
          {card && <ResultCard key={card.turn} card={card} day={day} onAdmit={desk.admit} onClose={desk.close} />}
        </View>
      </View>
      <WayTabs value={way} onChange={choose} />
    </>
  );
};
