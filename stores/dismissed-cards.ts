import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type CardName = 'lostStreak' | 'weekReview' | 'reminder';

/** For each of Home's passing cards, the occasion on which it was last put away. Remembered on this phone. */
const useDismissed = create<Partial<Record<CardName, string>>>()(
  persist(() => ({}), { name: 'dismissed-cards', storage: createJSONStorage(() => AsyncStorage) }),
);

/** A card that is dismissed stays away until its occasion changes. */
export const useDismissal = (card: CardName, occasion: string) => ({
  dismissed: useDismissed((occasions) => occasions[card] === occasion),
  dismiss: () => void useDismissed.setState({ [card]: occasion }),
});
