import type { Company } from '@respite/core/companies/company-api';
import type { ReactNode } from 'react';
import { Figure } from '../../components/Figure';
import { date, number } from '../../components/format';

export function SeatsFigure({ company }: { company: Company }): ReactNode {
  return (
    <Figure
      label="Seats used"
      value={`${number(company.seatsUsed)} of ${number(company.seatLimit)}`}
      note={`As of ${date(company.seatsAsOf)}, rounded down to fives`}
    />
  );
}
