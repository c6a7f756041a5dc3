import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GUTTER, layout } from "@/presentation/theme/layout";
import { useTextScale } from "@/presentation/theme/typography";
import { AppText } from "./AppText";
import { IconButton } from "./Button";

interface Props {
  title: string;
  eyebrow?: string;
  isCentered?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Narrower than this, at the usual text size, the eyebrow gets a line of its own. */
const ROOM_FOR_EYEBROW = 350;

const styles = StyleSheet.create({ bar: { paddingHorizontal: GUTTER, paddingVertical: 8 } });

export function TitleBar({ title, eyebrow, isCentered, leading, trailing }: Props): ReactNode {
  const alignment = isCentered && layout.centered;
  const isTight = useWindowDimensions().width / useTextScale() < ROOM_FOR_EYEBROW;
  const eyebrowLine = eyebrow ? (
    <AppText type="eyebrow" color="softInk" style={alignment}>
      {eyebrow}
    </AppText>
  ) : null;
  return (
    <View style={styles.bar}>
      {isTight && eyebrowLine}
      <View style={layout.row}>
        {leading}
        <View style={layout.fill}>
          {!isTight && eyebrowLine}
          <AppText
            role="heading"
            aria-level={1}
            type={isTight && trailing ? "tightTitle" : "title"}
            style={alignment}
          >
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
    </View>
  );
}

export function BackBar(props: Omit<Props, "leading">): ReactNode {
  const navigation = useNavigation();
  return (
    <TitleBar
      {...props}
      leading={<IconButton label="Back" icon="chevron-left" onPress={() => navigation.goBack()} />}
    />
  );
}
