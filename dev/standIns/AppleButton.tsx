import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import React from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import type { AppleButtonProps } from '../../src/platform';

export function AppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const [backgroundColor, color] =
    colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel="Sign in with Apple"
      style={[
        styles.button,
        { height, borderRadius: cornerRadius, backgroundColor },
      ]}
      onPress={onPress}
    >
      <MaterialDesignIcons name="apple" size={20} color={color} />
      <Text style={[styles.label, { color }]}>Sign in with Apple</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: { fontSize: 17, fontWeight: '500' },
});
