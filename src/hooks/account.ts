import { createContext, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { accountApi, type AuditEntry, type Credentials, type Owner } from '@/api/account'
import { ApiError } from '@/api/errors'
import { useServices } from '@/services/services'
import { beginSession } from '@/session/session'
import { useSessionStore } from '@/stores/session'
import { useApiList, type ListQuery } from './useApiQuery'
import { useWrite, type Write } from './useWrite'

export const OwnerContext = createContext<Owner | null>(null)

export function useOwner(): Owner {
  const owner = useContext(OwnerContext)
  if (!owner) throw new Error('useOwner was called outside OwnerContext')
  return owner
}

export function useSignIn(): Write<Credentials> {
  const { tokenStore } = useServices()
  return useWrite({
    request: accountApi.logIn,
    showsErrorInline: true,
    invalidates: [],
    async onSuccess({ role, token, owner }) {
      if (role !== 'owner' || !token || !owner) throw new ApiError(403, 'owner_only')
      await beginSession(tokenStore, token, owner)
    },
  })
}

export function useSetPin(): Write<string> {
  const owner = useOwner()
  return useWrite({
    request: accountApi.setPin,
    showsErrorInline: true,
    onSuccess: () => void useSessionStore.setState({ owner: { ...owner, hasPin: true } }),
  })
}

export function useChangePin(onSuccess: () => void): Write<{ currentPin: string; newPin: string }> {
  const { t } = useTranslation()
  return useWrite({
    request: accountApi.changePin,
    showsErrorInline: true,
    successMessage: () => t('pin.changed'),
    onSuccess,
  })
}

export function useAuditEntries(): ListQuery<AuditEntry> {
  return useApiList(accountApi.listAuditEntries())
}
