import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDesk } from '@/hooks/door/useDoor';
import { offersOn } from '@/lib/door/result-card';
import { prepareSounds } from '@/lib/scanner/sound';
import { CameraPanel } from './camera/CameraPanel';
import { CodePanel } from './CodePanel';
import { DoorStatus } from './DoorStatus';
import { NamePanel } from './NamePanel';
import { ResultSlot } from './ResultSlot';
import { WalkInSheet } from './WalkInSheet';
import { WayTabs } from './WayTabs';

// Below these heights, the keypad and a result card fit only when drawn smaller, and then only without the counter.
const [ROOM_FOR_LARGE_KEYS, ROOM_FOR_COUNTER] = [800, 700];

// Browsers drop the wake lock when the page is hidden, so it is taken anew at each return.
const StayAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

/**
 * The counter, the three ways to find a guest, and the result card over them. Nothing is left up once it is not
 * `isActive`. `role` is `{isHost, dayIds}`, and `onSwitch` gets the id of another of those days.
 */
export const DoorDesk = ({ dayId, day, role, isActive, onSwitch }) => {
  const [way, setWay] = useState('camera');
  const [walkInName, setWalkInName] = useState(null);
  const { desk, card } = useDesk(dayId, day);
  const { height } = useWindowDimensions();
  useEffect(() => void (isActive || desk.reset()), [desk, isActive]);
  useEffect(prepareSounds, []);

  function choose(next) {
    (next === way ? desk.close : desk.reset)();
    setWay(next);
  }

  function admitWalkIn(party) {
    setWalkInName(null);
    desk.admitWalkIn(party);
  }

  const offered = {
    switch: () => onSwitch(card.dayId),
    search: () => choose('name'),
    walkIn: () => setWalkInName(card.guest?.name ?? ''),
  };
  const [hasKeypad, isShort] = [way === 'code', height < ROOM_FOR_LARGE_KEYS];
  const result = (
    <ResultSlot
      card={card}
      day={day}
      offers={card && offersOn(card, role)}
      isCompact={hasKeypad && isShort}
      onAdmit={desk.admit}
      onOffer={(offer) => offered[offer]()}
      onClose={desk.close}
    />
  );

  return (
    <>
      {isActive && <StayAwake />}
      {!(hasKeypad && card && height < ROOM_FOR_COUNTER) && <DoorStatus day={day} />}
      <View className="flex-1">
        <CameraPanel
          isShown={way === 'camera'}
          isOn={isActive && way === 'camera'}
          isDimmed={Boolean(card)}
          onScan={(text) => desk.scan(text, role)}
          onSearch={offered.search}
        />
        {way === 'name' && (
          <NamePanel day={day} onPick={desk.pick} onStart={desk.close} onWalkIn={role.isHost && setWalkInName} />
        )}
        {hasKeypad ? (
          <CodePanel desk={desk} card={card} isCompact={isShort}>
            {result}
          </CodePanel>
        ) : (
          result
        )}
      </View>
      <WayTabs value={way} onChange={choose} />
      {walkInName !== null && (
        <WalkInSheet suggestedName={walkInName} onAdmit={admitWalkIn} onClose={() => setWalkInName(null)} />
      )}
    </>
  );
};
