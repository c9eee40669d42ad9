import { phone } from '../phone';

export const getUptimeAsync = async () => performance.now() + phone.uptimeAhead;
