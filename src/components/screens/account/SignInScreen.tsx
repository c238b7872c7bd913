import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod/v3'
import inputLimits from '@/api/input-limits.json'
import { FormTextField } from '@/components/features/common/FormFields'
import { WriteButton } from '@/components/features/common/WriteButton'
import { IconButton } from '@/components/primitives/IconButton'
import { Logo } from '@/components/primitives/Logo'
import { Notice } from '@/components/primitives/Notice'
import { Text } from '@/components/primitives/Text'
import { EntryScreenFrame } from '@/components/sections/EntryScreenFrame'
import { useSignIn } from '@/hooks/account'
import { createResolver } from '@/lib/form-resolver'
import { createTextRule, getRequiredError } from '@/lib/validation'
import { useIsOffline } from '@/stores/connectivity'

const credentialsSchema = z.object({
  email: createTextRule(inputLimits['post /auth/login'].email),
  password: z.string({ errorMap: getRequiredError }).min(1),
})

type Props = { expiredEmail?: string }

export function SignInScreen({ expiredEmail }: Props) {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const signIn = useSignIn()
  const [isPasswordVisible, setIsPasswordVisible] = useState(false)
  const { control, handleSubmit, setFocus } = useForm({
    resolver: createResolver(credentialsSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  })
  const submitForm = handleSubmit((credentials) => signIn.submit(credentials))

  return (
    <EntryScreenFrame>
      <View className="max-h-28 min-h-4 grow" />
      <Logo size={56} />
      <View className="mb-8">
        <Text role="heading" variant="amount">
          Sanggar
        </Text>
        <Text color="textSecondary">{t('account.tagline')}</Text>
      </View>
      {expiredEmail ? <Notice icon="clock" message={t('account.sessionExpired')} /> : null}
      <FormTextField
        control={control}
        name="email"
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('account.password')}
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={t(isPasswordVisible ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            className="-mr-2"
          />
        }
      />
      {isOffline && <Notice tone="warning" icon="wifi-off" message={t('errors.unreachable')} />}
      {!isOffline && signIn.errorMessage ? (
        <Notice tone="accent" message={signIn.errorMessage} />
      ) : null}
      <WriteButton
        label={t('account.signIn')}
        variant="accent"
        size="large"
        isLoading={signIn.isPending}
        onPress={submitForm}
      />
      <Text variant="footnote" color="textSecondary">
        {t('account.signInHint')}
      </Text>
    </EntryScreenFrame>
  )
}
