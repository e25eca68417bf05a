import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { screenPadding } from "@/constants/theme";
import { useTileDrag } from "@/hooks/photos/use-tile-drag";

import { DraggableTile } from "./draggable-tile";

const TILE_GAP = 10;

type DraggableRowProps = {
  /** Each has a key and is `tileWidth` wide. */
  tiles: ReactElement[];
  tileWidth: number;
  /** Follows the tiles and cannot be dragged. */
  trailing: ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
};

/** Tiles that scroll sideways across the whole window, and are reordered by dragging. */
export function DraggableRow({ tiles, tileWidth, trailing, onMove }: DraggableRowProps) {
  const stride = tileWidth + TILE_GAP;
  const contentWidth = tiles.length * stride - TILE_GAP + 2 * screenPadding;
  const { scrollRef, drag, startAutoScroll, endDrag } = useTileDrag(contentWidth);

  function dropTile(fromIndex: number, toIndex: number) {
    endDrag();
    onMove(fromIndex, toIndex);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    >
      {tiles.map((tile, index) => (
        <DraggableTile
          key={tile.key}
          index={index}
          tileCount={tiles.length}
          stride={stride}
          drag={drag}
          onLift={startAutoScroll}
          onDrop={dropTile}
        >
          {tile}
        </DraggableTile>
      ))}
      {trailing}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -screenPadding },
  tiles: { gap: TILE_GAP, paddingHorizontal: screenPadding },
});
