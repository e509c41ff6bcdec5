import { useState } from 'react';
import { CodeStep } from '@/components/account/CodeStep';
import { PhoneStep } from '@/components/account/PhoneStep';
import { HOME_COUNTRY } from '@/lib/events/countries';

const SignInScreen = () => {
  const [country, setCountry] = useState(HOME_COUNTRY);
  const [{ typed, request }, setNumber] = useState({ typed: '' });
  if (request) return <CodeStep firstRequest={request} onChangeNumber={() => setNumber({ typed })} />;
  return <PhoneStep country={country} onCountry={setCountry} typed={typed} onSent={setNumber} />;
};

export default SignInScreen;
