export { getUptimeAsync as uptime } from 'expo-device';
