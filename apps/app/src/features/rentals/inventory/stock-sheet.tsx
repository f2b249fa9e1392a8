import { zodResolver } from '@hookform/resolvers/zod';
import type { Operator } from '@scuba-social/core/operators';
import {
  describeGear,
  type GearType,
  isSameGear,
  isSized,
  type StockItem,
  stockInputSchema,
} from '@scuba-social/core/rentals';
import { parseTypedNumber } from '@scuba-social/core/units';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { api } from '../../../api/index.ts';
import { Button, confirm, FormNumberField, FormSelect, Row, Sheet, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop, useShopAction } from '../../business/index.ts';
import { SIZE_OPTIONS, TYPE_OPTIONS } from '../options.ts';

interface Typed {
  type: GearType;
  size: StockItem['size'];
  quantity: string;
  inService: string;
}

const typedSchema = z
  .custom<Typed>()
  .transform(({ type, size, quantity, inService }) => ({
    type,
    size: isSized(type) ? size : '',
    quantity: parseTypedNumber(quantity) ?? Number.NaN,
    inService: parseTypedNumber(inService) ?? 0,
  }))
  .pipe(stockInputSchema);

interface StockSheetProps {
  shop: Operator;
  stock: StockItem[];
  /** Left out for a new one. */
  item: StockItem | undefined;
  onClose: () => void;
}

export function StockSheet({ shop: { id: operatorId, role }, stock, item, onClose }: StockSheetProps): ReactNode {
  const refresh = useRefreshShop();
  const form = useForm({
    resolver: zodResolver(typedSchema),
    defaultValues: {
      type: item?.type ?? 'bcd',
      size: item?.size ?? '',
      quantity: String(item?.quantity ?? ''),
      inService: String(item?.inService ?? 0),
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    if (!item && stock.some((listed) => isSameGear(listed, body))) {
      const message = `${describeGear(body)} is listed already. Open it to change the count.`;
      return form.setError('type', { message });
    }
    await api.PUT('/api/operators/{operatorId}/stock', { params: { path: { operatorId } }, body });
    await refresh();
    onClose();
  });
  const remove = useShopAction(async (listed: StockItem) => {
    const question = { title: `Remove ${describeGear(listed)}?`, confirmLabel: 'Remove', destructive: true };
    if (!(await confirm(question))) return;
    await api.DELETE('/api/operators/{operatorId}/stock/{id}', { params: { path: { operatorId, id: listed.id } } });
    onClose();
  });
  return (
    <Sheet
      visible
      title={item ? describeGear(item) : 'Add gear'}
      onClose={onClose}
      footer={<Button label="Save" variant="primary" loading={busy} onPress={submit} />}
    >
      {!item && <FormSelect control={control} name="type" label="Type" options={TYPE_OPTIONS} />}
      {!item && isSized(type) && <FormSelect control={control} name="size" label="Size" options={SIZE_OPTIONS} />}
      <Row gap="md" align="flex-start">
        <FormNumberField grow integer control={control} name="quantity" label="How many you own" />
        <FormNumberField grow integer control={control} name="inService" label="Being serviced" />
      </Row>
      {failure}
      {item && role === 'owner' && (
        <Button label="Remove from inventory" variant="dangerGhost" onPress={() => remove.mutate(item)} />
      )}
    </Sheet>
  );
}
