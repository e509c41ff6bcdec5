import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LIMITS } from '@karibu/rules/limits.js';
import { useCodeEntry } from '@/hooks/door/useCodeEntry';
import { useDesk } from '@/hooks/door/useDoor';
import { keepStorage } from '@/lib/scanner/keep-storage';
import { prepareSounds } from '@/lib/scanner/sound';
import { CameraPanel } from './camera/CameraPanel';
import { CodeBox } from './CodeBox';
import { DoorNotices } from './DoorNotices';
import { DoorStatus } from './DoorStatus';
import { Keypad } from './Keypad';
import { NamePanel } from './NamePanel';
import { ResultSlot } from './ResultSlot';
import { StayAwake } from './StayAwake';
import { WalkInSheet } from './WalkInSheet';
import { WayTabs } from './WayTabs';

// Below this height, the keypad and a result card fit only when drawn smaller.
const ROOM_FOR_LARGE_KEYS = 800;

/**
 * The notices, the counter, the three ways to find a guest, and the result card over them. Nothing is left up once
 * it is not `isActive`. `role` is `{isHost, dayIds}`, and `onSwitch` gets the id of another of those days.
 */
export const DoorDesk = ({ dayId, day, role, isActive, onSwitch }) => {
  const { t } = useTranslation();
  const [way, setWay] = useState('camera');
  const [query, setQuery] = useState('');
  const [walkInName, setWalkInName] = useState(null);
  const { desk, card } = useDesk(dayId, day);
  const isShort = useWindowDimensions().height < ROOM_FOR_LARGE_KEYS;
  const hasKeypad = way === 'code';
  const code = useCodeEntry({ desk, card, role, isOpen: hasKeypad });
  useEffect(() => void (isActive || desk.reset()), [desk, isActive]);
  useEffect(prepareSounds, []);
  useEffect(keepStorage, []);

  function choose(next) {
    if (next === way) return;
    desk.reset();
    clearTyping();
    setWay(next);
  }

  function clearTyping() {
    code.clear();
    setQuery('');
  }

  function admit(count) {
    clearTyping();
    desk.admit(count, role);
  }

  function close() {
    code.clear();
    desk.close();
  }

  function admitWalkIn(party) {
    clearTyping();
    setWalkInName(null);
    desk.admitWalkIn(party);
  }

  const offered = {
    switch: () => onSwitch(card.dayId),
    search: () => choose('name'),
    walkIn: () => setWalkInName(card.guest?.name ?? ''),
    extra() {
      const name = [...t('door.walkIn.withGuest', { name: card.guest.name })].slice(0, LIMITS.name).join('');
      admitWalkIn({ name, count: 1 });
    },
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
          <NamePanel
            day={day}
            query={query}
            isCovered={Boolean(card)}
            onQuery={setQuery}
            onPick={desk.pick}
            onStart={desk.close}
            onWalkIn={role.isHost && setWalkInName}
          />
        )}
        {hasKeypad && <CodeBox {...code.box} />}
        {/* Where room is short it covers the counter and the notices, so that a button never shows without its guest. */}
        <ResultSlot
          card={card}
          nextDigits={code.digits}
          timeZone={day.timeZone}
          role={role}
          isCompact={hasKeypad && isShort}
          onAdmit={admit}
          onOffer={(offer) => offered[offer]()}
          onClose={close}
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
