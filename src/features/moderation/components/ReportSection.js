import { RowGroup } from '../../../components/index.js';
import { ReportCard } from './ReportCard.js';

/** A titled list of reports, or nothing when there are none. Other props go to ReportCard. */
export function ReportSection({ title, reports, ...cardProps }) {
  if (reports.length === 0) return null;
  return (
    <RowGroup title={title}>
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} {...cardProps} />
      ))}
    </RowGroup>
  );
}
