import type { ComponentProps } from 'react';

import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';

import { SharedCodePicker } from './SharedCodePicker';
import { useAttachedScanner } from './useAttachedScanner';
import type { ScanHandler } from './useCodeLookup';

interface ItemSearchFieldProps extends ComponentProps<typeof SearchField> {
  onItemScanned: ScanHandler;
}

/** A `SearchField` that also takes codes from an attached scanner. */
export function ItemSearchField({
  onChangeText,
  onItemScanned,
  ...fieldProps
}: ItemSearchFieldProps) {
  const { inputProps, sharedCode, resolveSharedCode } = useAttachedScanner(
    onChangeText,
    onItemScanned,
  );
  return (
    <>
      <SearchField {...fieldProps} {...inputProps} />
      {sharedCode && (
        <Sheet isOpen onClose={() => resolveSharedCode(null)}>
          <SharedCodePicker sharedCode={sharedCode} onResolve={resolveSharedCode} />
        </Sheet>
      )}
    </>
  );
}
