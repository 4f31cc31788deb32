import { addAccountRoutes } from './account/accountRoutes.ts';
import { addAppleSignInRoutes } from './auth/apple/appleRoutes.ts';
import { addSignInRoutes, addSignOutRoutes } from './auth/authRoutes.ts';
import { requireSession, type SignedInApp } from './auth/requireSession.ts';
import { addNotificationRoutes, addPurchaseRoutes } from './billing/billingRoutes.ts';
import { addContentRoutes } from './content/contentRoutes.ts';
import { addDeletionPageRoutes } from './deletion/deletionPageRoutes.ts';
import { repeatDeletions } from './deletion/repeatDeletions.ts';
import { addErrorReportRoutes } from './errorReports/errorReportRoutes.ts';
import { addGuideRoutes } from './guide/guideRoutes.ts';
import { type App, createApp } from './http/createApp.ts';
import { addHealthRoutes } from './http/healthRoutes.ts';
import { checkMasterKey } from './keys/masterKey.ts';
import { addMediaRoutes } from './media/mediaRoutes.ts';
import { addLegalRoutes } from './pages/legalRoutes.ts';
import type { Services } from './services.ts';
import { addSyncRoutes } from './sync/syncRoutes.ts';

/** Expects a migrated database, and throws if the master key is not that database's. */
export async function buildServer(services: Services): Promise<App> {
  const { db, masterKey } = services;
  await checkMasterKey(db, masterKey);
  await repeatDeletions(services);

  const app = await createApp(services);
  addHealthRoutes(app, db);
  addSignInRoutes(app, services);
  addAppleSignInRoutes(app, services);
  addNotificationRoutes(app, services);
  addErrorReportRoutes(app, services);
  addLegalRoutes(app, services);
  await app.register(async (scope: App) => addDeletionPageRoutes(scope, services));

  await app.register(async (signedIn: SignedInApp) => {
    requireSession(signedIn, db, masterKey);
    addSignOutRoutes(signedIn, db);
    addAccountRoutes(signedIn, services);
    addPurchaseRoutes(signedIn, services);
    addSyncRoutes(signedIn, services);
    addGuideRoutes(signedIn, services);
    addContentRoutes(signedIn, services);
    await addMediaRoutes(signedIn, services);
  });
  return app;
}
