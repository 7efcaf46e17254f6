import { setNotificationCategoryAsync } from 'expo-notifications';
import pLimit from 'p-limit';
import type { CueButton } from '@/domain/cue/cue';

/** Gives the id under which iOS knows a set of buttons, and registers each set once. */
export function createCategoryRegistry(): (buttons: CueButton[]) => Promise<string | undefined> {
  const registeredIds = new Set<string>();
  // The library reads all categories, adds one and writes them back, so two at once can lose one.
  const inTurn = pLimit(1);

  async function register(buttons: CueButton[]): Promise<string | undefined> {
    if (buttons.length === 0) return undefined;
    const id = buttons.map(({ answer, label }) => answer + label.replace(/\W/g, '')).join('_');
    if (registeredIds.has(id)) return id;
    await setNotificationCategoryAsync(
      id,
      buttons.map(({ answer, label }) => ({
        identifier: answer,
        buttonTitle: label,
        options: { opensAppToForeground: answer === 'stop' },
      })),
    );
    registeredIds.add(id);
    return id;
  }

  return (buttons) => inTurn(register, buttons);
}
