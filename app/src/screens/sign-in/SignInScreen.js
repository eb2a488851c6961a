import { useState } from "react";
import { useSignIn } from "../../hooks/api/signIn";
import { CodeStep } from "../../components/sign-in/CodeStep";
import { PhoneStep } from "../../components/sign-in/PhoneStep";

const SignInScreen = ({ onCodeSent }) => {
  const { sent, requestCode, verify } = useSignIn();
  const [changingNumber, setChangingNumber] = useState(false);

  const continueWith = async (values) => {
    // The code that was just sent to this number still works.
    if (values.phone !== sent?.phone) await requestCode(values);
    setChangingNumber(false);
    onCodeSent();
  };

  return sent && !changingNumber ? (
    <CodeStep
      sent={sent}
      onVerify={verify}
      onResend={() => requestCode(sent)}
      onBack={() => setChangingNumber(true)}
    />
  ) : (
    <PhoneStep lastPhone={sent?.phone} onContinue={continueWith} />
  );
};

export default SignInScreen;
