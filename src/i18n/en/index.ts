export { common } from './common';
export { documents } from './documents';
export { files } from './files';
export { staff } from './staff';
export { tasks } from './tasks';
