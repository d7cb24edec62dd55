/* react-native-web ignores `thumbColor` while a switch is on, and paints its own teal. */
[style*='background-color: rgb(0, 150, 136)'] {
  background-color: white !important;
}
