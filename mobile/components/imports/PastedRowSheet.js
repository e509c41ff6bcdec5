import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { TextBox } from '@/components/ui/TextField';
import { SizeChips } from './SizeChips';

/** Corrects one `row` of a paste: its text, its party size, and whether it is added. Closing keeps what was typed. */
export const PastedRowSheet = ({ row, correction = {}, onCorrect, onClose }) => {
  const { t } = useTranslation();
  const [rewritten, setRewritten] = useState(row.text);
  const { guest, question, error, notAGuest, lacksPhone } = row;
  const { isLeftOut, noPhone } = correction;
  function finish(change) {
    if (change || rewritten !== row.text) onCorrect(row, { rewritten, ...change });
    onClose();
  }
  return (
    <Sheet open title={t('paste.row.title', { line: row.line })} subtitle={guest?.name} onClose={finish}>
      <TextBox
        label={t('paste.row.text')}
        error={!notAGuest && rewritten === row.text && error}
        multiline
        autoCorrect={false}
        value={rewritten}
        onChangeText={setRewritten}
      />
      {guest && !isLeftOut && (
        <Field label={t('paste.roles.partySize.label')}>
          <SizeChips value={guest.partySize} likely={question?.sizes} onChoose={(size) => finish({ size })} />
        </Field>
      )}
      <View className="gap-2.5">
        {lacksPhone && !noPhone && rewritten === row.text ? (
          <Button label={t('paste.phoneless.add', { count: 1 })} onPress={() => finish({ noPhone: true })} />
        ) : (
          <Button label={t('common.done')} onPress={finish} />
        )}
        {!notAGuest && (
          <Button
            label={isLeftOut ? t('paste.row.putBack') : t('paste.row.leaveOut')}
            variant="secondary"
            onPress={() => finish({ isLeftOut: !isLeftOut })}
          />
        )}
      </View>
    </Sheet>
  );
};
