import { useStore } from 'zustand';
import { useApp } from '@/hooks/useApp';
import { areCuesOff } from '@/state/stores/consentStore';

const OFF = {
  cause: 'Cues are off in system settings',
  effect: 'They sound only while Leeway is open.',
};
const DO_NOT_DISTURB = {
  cause: 'Do Not Disturb is on',
  effect: 'Cues will not sound unless it lets Leeway through.',
};

/** Null while the system delivers cues. */
export function useCuesOffText(): typeof OFF | null {
  return useStore(useApp().consent, (state) => {
    if (!areCuesOff(state)) return null;
    return state.permission === 'doNotDisturb' ? DO_NOT_DISTURB : OFF;
  });
}
