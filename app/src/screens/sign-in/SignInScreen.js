import { useEffect, useState } from "react";
import { useSignIn } from "../../hooks/api/signIn";
import { CodeStep } from "../../components/sign-in/CodeStep";
import { PhoneStep } from "../../components/sign-in/PhoneStep";
import { isRecent } from "../../redux/slices/awaitedCode";

/** `onBegin` is called, perhaps many times, once someone has begun to sign in. */
export const SignInScreen = ({ onBegin }) => {
  const { awaited, requestCode, awaitCode, verify } = useSignIn();
  const [isOnCode, setIsOnCode] = useState(() => isRecent(awaited));

  useEffect(() => {
    if (isOnCode) onBegin();
  }, [isOnCode, onBegin]);

  const goOnAfter = (act) => async (values) => {
    await act(values);
    setIsOnCode(true);
  };

  return awaited && isOnCode ? (
    <CodeStep
      awaited={awaited}
      onVerify={verify}
      onResend={() => requestCode(awaited)}
      onBack={() => setIsOnCode(false)}
    />
  ) : (
    <PhoneStep
      awaited={awaited}
      onType={onBegin}
      onSend={goOnAfter(requestCode)}
      onHaveCode={goOnAfter(awaitCode)}
    />
  );
};
