import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {z} from 'zod';
import {usePlatform} from '../../platform';
import {useRequiredContext} from '../../services';
import {ThemeProvider, type Appearance} from '../../theme';

const APPEARANCE_KEY = 'appearance';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
const storedAppearanceSchema = z.enum(APPEARANCES).catch('system');

const AppearanceContext = createContext<{
  appearance: Appearance;
  saveAppearance: (appearance: Appearance) => void;
} | null>(null);

export function useAppearance() {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}

/** Applies the phone's stored appearance. Renders nothing until it is read, so that the other theme never flashes. */
export function AppearanceProvider({children}: PropsWithChildren) {
  const {keyValueStorage, applyAppearance} = usePlatform();
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    keyValueStorage.getItem(APPEARANCE_KEY).then(
      storedValue => setAppearance(storedAppearanceSchema.parse(storedValue)),
      () => setAppearance('system'),
    );
  }, [keyValueStorage]);

  useEffect(() => {
    if (appearance) {
      applyAppearance(appearance);
    }
  }, [appearance, applyAppearance]);

  const setting = useMemo(
    () =>
      appearance && {
        appearance,
        saveAppearance(nextAppearance: Appearance) {
          setAppearance(nextAppearance);
          void keyValueStorage.setItem(APPEARANCE_KEY, nextAppearance);
        },
      },
    [appearance, keyValueStorage],
  );

  return (
    setting && (
      <AppearanceContext value={setting}>
        <ThemeProvider appearance={setting.appearance}>
          {children}
        </ThemeProvider>
      </AppearanceContext>
    )
  );
}
