import { useQueryClient } from '@tanstack/react-query';
import { eraseRegister } from '../services/register';
import { useServiceMutation } from './services';
import { useRestartApp } from './startup';

/** Returns a function that erases the register and restarts the app at `nextRoute`. */
export function useEraseRegister() {
  const erase = useServiceMutation(eraseRegister, { shouldRefetch: false });
  const queryClient = useQueryClient();
  const restartApp = useRestartApp();
  return async ({ nextRoute }) => {
    // A query still running would fail on the closed database.
    await queryClient.cancelQueries();
    const { isSuccess } = await erase();
    const toast = isSuccess ? null : { key: 'settings.erase.failed', isError: true };
    // A failed erase may have closed the database, so it needs the restart too.
    await restartApp({ nextRoute, toast });
  };
}
