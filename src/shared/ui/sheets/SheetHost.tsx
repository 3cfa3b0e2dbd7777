import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StyleSheet, View} from 'react-native';

/** The id of the sheet in front. */
export const FrontSheetContext = createContext<string | undefined>(undefined);
export const SetOpenSheetsContext = createContext<
  Dispatch<SetStateAction<string[]>>
>(() => {});

type SheetHostProps = {children: ReactNode};

/** Draws sheets above the app, and hides the app from screen readers meanwhile. */
export const SheetHost = ({children}: SheetHostProps): ReactElement => {
  const [openSheets, setOpenSheets] = useState<string[]>([]);
  return (
    <SetOpenSheetsContext value={setOpenSheets}>
      <FrontSheetContext value={openSheets.at(-1)}>
        <BottomSheetModalProvider>
          <View
            collapsable={false}
            aria-hidden={openSheets.length > 0}
            style={styles.app}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
      </FrontSheetContext>
    </SetOpenSheetsContext>
  );
};

const styles = StyleSheet.create({app: {flex: 1}});
