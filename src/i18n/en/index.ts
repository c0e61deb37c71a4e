export { common } from './common';
export { staff } from './staff';
export { tasks } from './tasks';
