import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCodeEntry } from '@/hooks/door/useCodeEntry';
import { useDesk } from '@/hooks/door/useDoor';
import { offersOn } from '@/lib/door/result-card';
import { prepareSounds } from '@/lib/scanner/sound';
import { CameraPanel } from './camera/CameraPanel';
import { CodeBox } from './CodeBox';
import { DoorNotices } from './DoorNotices';
import { DoorStatus } from './DoorStatus';
import { Keypad } from './Keypad';
import { NamePanel } from './NamePanel';
import { ResultSlot } from './ResultSlot';
import { WalkInSheet } from './WalkInSheet';
import { WayTabs } from './WayTabs';

// Below this height, the keypad and a result card fit only when drawn smaller.
const ROOM_FOR_LARGE_KEYS = 800;

// Browsers drop the wake lock when the page is hidden, so it is taken anew at each return.
const StayAwake = () => {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
};

/**
 * The notices, the counter, the three ways to find a guest, and the result card over them. Nothing is left up once
 * it is not `isActive`. `role` is `{isHost, dayIds}`, and `onSwitch` gets the id of another of those days.
 */
export const DoorDesk = ({ dayId, day, role, isActive, onSwitch }) => {
  const [way, setWay] = useState('camera');
  const [walkInName, setWalkInName] = useState(null);
  const { desk, card } = useDesk(dayId, day);
  const isShort = useWindowDimensions().height < ROOM_FOR_LARGE_KEYS;
  const hasKeypad = way === 'code';
  const code = useCodeEntry(desk, card, hasKeypad);
  useEffect(() => void (isActive || desk.reset()), [desk, isActive]);
  useEffect(prepareSounds, []);

  function choose(next) {
    (next === way ? desk.close : desk.reset)();
    code.clear();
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

  return (
    <>
      {isActive && <StayAwake />}
      <View className="flex-1">
        <DoorNotices />
        <DoorStatus day={day} />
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
        {hasKeypad && <CodeBox {...code.box} />}
        {/* Where room is short it covers the counter and the notices, so that a button never shows without its guest. */}
        <ResultSlot
          card={card}
          day={day}
          offers={card && offersOn(card, role)}
          isCompact={hasKeypad && isShort}
          onAdmit={desk.admit}
          onOffer={(offer) => offered[offer]()}
          onClose={desk.close}
        />
      </View>
      {hasKeypad && <Keypad isCompact={isShort} {...code.keys} />}
      <WayTabs value={way} onChange={choose} />
      {walkInName !== null && (
        <WalkInSheet suggestedName={walkInName} onAdmit={admitWalkIn} onClose={() => setWalkInName(null)} />
      )}
    </>
  );
};
