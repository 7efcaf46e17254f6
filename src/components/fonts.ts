// One import for each weight: the package's index would bundle all fourteen.
import { Figtree_300Light } from '@expo-google-fonts/figtree/300Light';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONTS = {
  Figtree_300Light,
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_800ExtraBold,
  ...Ionicons.font,
};
