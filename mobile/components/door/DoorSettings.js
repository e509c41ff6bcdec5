import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '@/components/language/LanguageSwitch';
import { Checkbox } from '@/components/ui/Checkbox';
import { Section } from '@/components/ui/Section';
import { playSound } from '@/lib/scanner/sound';
import { prefer, usePreferences } from '@/lib/shell/preferences';

function switchSound(isOn) {
  prefer('isSoundOn', isOn);
  if (isOn) playSound('go');
}

/** The language and the sound of this phone's door. */
export const DoorSettings = () => {
  const { t } = useTranslation();
  const { isSoundOn } = usePreferences();
  return (
    <Section title={t('door.menu.thisPhone')}>
      <LanguageSwitch />
      <Checkbox
        label={t('door.menu.sound')}
        detail={t('door.menu.soundDetail')}
        checked={isSoundOn}
        onChange={switchSound}
      />
    </Section>
  );
};
