import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { ValueButton } from '@/components/ui/ValueButton';
import { getToday } from '@/domain/dates';
import { AMOUNT_LIMITS, type DecimalLimits } from '@/domain/decimalInput';
import type { Draft } from '@/domain/draft';
import { findSoleCustomerId } from '@/domain/portalCustomer';
import { useUser } from '@/hooks/useAccount';
import { useReferenceData } from '@/hooks/useCompany';
import { listReferenceOptions } from '@/lib/db/reference';
import { updateDraft } from '@/stores/draft';
import { changeWarehouse } from '@/stores/editor/headerEdits';

import { DecimalField } from '../DecimalField';
import { useLockedEdits } from '../useLockedEdits';
import { WarehouseField } from '../WarehouseField';
import { ShipToField } from './ShipToField';

const PERCENT_LIMITS: DecimalLimits = {
  max: '100',
  decimalPlaces: 3,
  allowsZero: true,
  ignoresPercentSign: true,
};
const MAX_PO_LENGTH = 30;
const MAX_COMMENT_LENGTH = 2000;

export function CustomerCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { chooseCustomer } = useLockedEdits(draft);
  const user = useUser();
  const options = listReferenceOptions(useReferenceData().salespeople);
  const { salespersonCode } = draft;
  return (
    <Card>
      {findSoleCustomerId(user) !== draft.customerId && (
        <Field label={t('editor.header.customer')}>
          <ValueButton
            label={t('editor.header.customer')}
            value={draft.customerName}
            icon="chevron-forward"
            onPress={chooseCustomer}
          />
        </Field>
      )}
      <ShipToField draft={draft} />
      {user.role !== 'portal' && (
        <SelectField
          label={t('editor.header.salesperson')}
          options={
            salespersonCode
              ? options
              : [{ value: '', label: t('editor.header.choose') }, ...options]
          }
          value={salespersonCode}
          error={salespersonCode ? null : t('errors.salesperson_required')}
          onChange={(code) => updateDraft({ salespersonCode: code })}
        />
      )}
    </Card>
  );
}

export function DeliverySection({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.header.delivery')}>
      <Card>
        {!draft.quoteNumber && (
          <WarehouseField value={draft.warehouse} onChange={changeWarehouse} />
        )}
        <DateField
          label={t('editor.header.shipDate')}
          value={draft.shipDate}
          minimumDate={getToday()}
          onChange={(shipDate) => updateDraft({ shipDate })}
        />
        <TextField
          label={t('editor.header.po')}
          value={draft.po}
          maxLength={MAX_PO_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(po) => updateDraft({ po })}
          onBlur={() => updateDraft({ po: draft.po.trim() })}
        />
        {!draft.quoteNumber && (
          <TextField
            label={t('editor.header.comment')}
            value={draft.comment}
            maxLength={MAX_COMMENT_LENGTH}
            multiline
            onChangeText={(comment) => updateDraft({ comment })}
          />
        )}
      </Card>
    </Section>
  );
}

export function ChargesSection({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.header.charges')}>
      <Card>
        <DecimalField
          label={t('editor.header.discountPct')}
          hint={t('editor.header.discountHint')}
          value={draft.discountPct}
          limits={PERCENT_LIMITS}
          emptyValue="0"
          onChange={(discountPct) => updateDraft({ discountPct })}
        />
        <DecimalField
          label={t('common.totals.freight')}
          value={draft.freight}
          limits={AMOUNT_LIMITS}
          decimalPlaces={2}
          emptyValue="0"
          onChange={(freight) => updateDraft({ freight })}
        />
      </Card>
    </Section>
  );
}
