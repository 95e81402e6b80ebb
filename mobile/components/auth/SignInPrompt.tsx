export function SignInPrompt() {
  return null;
}
