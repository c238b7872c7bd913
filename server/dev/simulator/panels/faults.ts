import { FAULT_KINDS, faultSchema } from '../../fault-switch.js'
import type { Panel } from '../panel.js'

export const faultsPanel: Panel = {
  title: 'Faults and time',
  actions: [
    {
      id: 'set-fault',
      label: 'Set the fault switch',
      fields: [
        { name: 'kind', label: 'Fault', options: FAULT_KINDS },
        { name: 'match', label: 'Only requests containing' },
        { name: 'count', label: 'Requests (0 for all)', defaultValue: '0' },
        { name: 'delayMs', label: 'Delay in ms', defaultValue: '20000' },
      ],
      async run({ faultSwitch }, values) {
        faultSwitch.set(faultSchema.parse(values))
        return `The fault is now: ${values.kind}.`
      },
    },
    {
      id: 'set-clock',
      label: "Set the server's clock",
      fields: [{ name: 'instant', label: 'ISO time (empty for the real time)' }],
      async run({ clock }, { instant }) {
        if (instant && Number.isNaN(Date.parse(instant))) {
          throw new Error(`"${instant}" is not an ISO time.`)
        }
        clock.set(instant || null)
        return `The server's time is ${clock.now().toISOString()}.`
      },
    },
  ],
}
