export const uptime = async () => performance.now();
