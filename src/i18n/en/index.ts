export { common } from './common';
export { staff } from './staff';
