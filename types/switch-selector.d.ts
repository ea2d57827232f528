declare module 'react-native-switch-selector' {
  const SwitchSelector: import('react').ComponentType<{
    options: { label: string; value: string | number }[];
    initial: number;
    value: number;
    disabled: boolean;
    onPress: () => void;
    height: number;
    borderRadius: number;
    buttonMargin: number;
    backgroundColor: string;
    buttonColor: string;
  }>;
  export default SwitchSelector;
}
