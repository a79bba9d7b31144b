import {useRuntimeContext} from './useRuntimeContext';

export const useServices = () => useRuntimeContext().services;
