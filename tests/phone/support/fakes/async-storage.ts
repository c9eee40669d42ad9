import { phone } from '../phone';

export default {
  getItem: (key) => phone.disk.storage.get(key),
  setItem: (key, value) => phone.disk.storage.set(key, value),
  removeItem: (key) => phone.disk.storage.remove(key),
};
