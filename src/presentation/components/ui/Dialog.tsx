import { noop } from "es-toolkit";
import type { ReactNode } from "react";
import { Modal, type ModalProps, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BLOCK_GAP, RADIUS } from "@/presentation/theme/layout";
import { themedStyles } from "@/presentation/theme/theme";
import { AppText, Heading } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { TapShield } from "./TapShield";

interface Props {
  title: string;
  text?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

export const DIALOG_PADDING = 16;

export const OVER_WHOLE_SCREEN = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  // Or an iPhone held sideways flips upright.
  supportedOrientations: ["portrait", "portrait-upside-down", "landscape"],
} satisfies ModalProps;

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: colors.scrim },
  dialog: {
    flexGrow: 0,
    width: "92%",
    minWidth: 310,
    maxWidth: 400,
    marginVertical: BLOCK_GAP,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: DIALOG_PADDING, gap: BLOCK_GAP },
}));

/** Our own, because Alert.alert does nothing in a browser. Once the confirmed work runs, it offers no Cancel. */
export function Dialog({
  title,
  text,
  confirm,
  cancelLabel = "Cancel",
  onCancel,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      {...OVER_WHOLE_SCREEN}
      aria-label={title}
      onRequestClose={confirm.isBusy ? noop : onCancel}
    >
      <View style={[styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          {text ? <AppText>{text}</AppText> : null}
          {children}
          <Button {...confirm} />
          {!confirm.isBusy && <Button kind="outlined" label={cancelLabel} onPress={onCancel} />}
        </ScrollView>
      </View>
      <TapShield />
    </Modal>
  );
}
