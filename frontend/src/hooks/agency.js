import { useApiQuery } from "./useApiQuery";

export const useBusinessDetails = () => useApiQuery("/business");

export const useActivePackages = () => useApiQuery("/packages");
