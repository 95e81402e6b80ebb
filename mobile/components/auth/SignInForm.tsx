import { yupResolver } from '@hookform/resolvers/yup';
import { credentialsSchema, type Credentials } from '@site-audit/core';
import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useAccounts } from '@/hooks/useSession';
import { signalError } from '@/services/device/haptics';
import { describeError } from '@/services/errors';

type CredentialFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  control: Control<Credentials>;
  name: keyof Credentials;
};

function CredentialField({ control, name, ...look }: CredentialFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      autoCorrect={false}
      {...look}
    />
  );
}

/** `known` is the account whose session has ended. Only its owner can send its queue, so only the password is asked. */
export function SignInForm({ known }: { known?: Omit<Credentials, 'password'> }) {
  const accounts = useAccounts();
  const [failure, setFailure] = useState<string>();
  const { control, handleSubmit, setFocus, formState } = useForm<Credentials>({
    resolver: yupResolver(credentialsSchema),
    defaultValues: { orgCode: '', email: '', password: '', ...known },
  });

  const signIn = (credentials: Credentials) => {
    setFailure(undefined);
    return accounts.signIn(credentials).catch((error: unknown) => {
      signalError();
      setFailure(describeError(error));
    });
  };
  const submit = () => handleSubmit(signIn, signalError)();

  return (
    <View className="gap-4">
      {!known && (
        <>
          <CredentialField
            control={control}
            name="orgCode"
            label="Organisation code"
            icon={Building}
            autoCapitalize="characters"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('email')}
          />
          <CredentialField
            control={control}
            name="email"
            label="E-mail"
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
        </>
      )}
      <CredentialField
        control={control}
        name="password"
        label="Password"
        icon={Lock}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      {failure ? <Banner tone="danger" message={failure} /> : null}
      <Button label="Sign in" icon={LogIn} busy={formState.isSubmitting} onPress={submit} />
    </View>
  );
}
