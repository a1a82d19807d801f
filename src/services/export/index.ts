export { CAN_SHARE_PDF, printScript, removeExports, shareScript } from './exporter';
export type { ExportFormat, ExportSource } from './formats';
