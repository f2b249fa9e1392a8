import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { fonts } from './tokens.ts';

export const fontFiles = {
  [fonts.regular]: Barlow_400Regular,
  [fonts.strong]: Barlow_600SemiBold,
  [fonts.condensed]: BarlowSemiCondensed_600SemiBold,
};
