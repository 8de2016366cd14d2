import type {ScreenTable} from '../../navigation/types';
import {OnboardingScreen} from './OnboardingScreen';

export const onboardingScreens: ScreenTable = {Onboarding: OnboardingScreen};
