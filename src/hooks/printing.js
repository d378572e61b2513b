import { printClassList, printRegister } from '../services/export/printing';
import { useServiceMutation } from './services';
import { useTranslation } from './translation';

/** A mutation for a `service` that shares a PDF. It adds the app's `language` to the input. */
export function usePrintMutation(service) {
  const { language } = useTranslation();
  const runService = useServiceMutation(service, {
    shouldRefetch: false,
    fallbackErrorKey: 'stats.errors.printFailed',
  });
  return (input) => runService({ ...input, language });
}

/** Returns `printRegister({ scope })`. */
export function usePrintRegister() {
  return usePrintMutation(printRegister);
}

/** Returns `printClassList({ slotId })`. */
export function usePrintClassList() {
  return usePrintMutation(printClassList);
}
