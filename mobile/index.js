import './lib/shell/polyfills';
import 'expo-router/entry';
