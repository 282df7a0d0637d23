export const signIn = {
  title: "Sign in",
  introduction: "We’ll email you a six-digit code. Use the address at which you were invited.",
  sendCode: "Continue",
  codeTitle: "Check your email",
  codeIntroduction: "If this address is on the team, we’ve sent it a code:",
  code: "Six-digit code",
  incompleteCode: "Enter all six digits of the code.",
  submit: "Sign in",
  resend: "Send a new code",
  resent: "New code sent. Use the one in the latest email.",
  changeEmail: "Change email",
  sessionEnded: "Your session has ended. Sign in again to carry on where you left off.",
};
