export { common } from './common';
export { documents } from './documents';
export { files } from './files';
export { staff } from './staff';
export { tasks } from './tasks';
export { activity } from './activity';
export { agenda, reportForms } from './agenda';
export { archiveExport } from './archiveExport';
export { requests } from './requests';
