import { exportWebApp, FLOW_EXPORT_DIRECTORY } from './harness/exportWebApp';

void exportWebApp(FLOW_EXPORT_DIRECTORY);
