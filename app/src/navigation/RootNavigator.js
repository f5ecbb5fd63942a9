import { useSession } from "~/stores";

import ConsoleNavigator from "./ConsoleNavigator";
import RoleLost from "./RoleLost";
import SignInNavigator from "./SignInNavigator";

/**
 * Each audience has a navigator of its own. Signing in therefore leaves the
 * address alone, and a link opened while signed out is followed afterwards.
 */
export default function RootNavigator({ UserNavigator }) {
  const phase = useSession((session) => session.phase);
  const isOperator = useSession(({ user }) => user?.role === "operator");

  if (phase !== "signedIn") return <SignInNavigator />;
  return (
    <>
      {isOperator ? <ConsoleNavigator /> : <UserNavigator />}
      <RoleLost isOperator={isOperator} />
    </>
  );
}
